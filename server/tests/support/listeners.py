"""Local stand-ins for an SMTP server and a JSON service, on loopback."""

import json
from contextlib import contextmanager
from email import message_from_bytes, policy
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Event, Thread


@contextmanager
def run_listener(listener):
    """Serve in a thread. While `listener.is_responsive` is cleared, clients get no answer."""
    listener.port = listener.server_address[1]
    listener.has_client = Event()
    listener.is_responsive = Event()
    listener.is_responsive.set()
    with listener:
        Thread(target=listener.serve_forever, args=(0.01,)).start()
        try:
            yield listener
        finally:
            listener.is_responsive.set()
            listener.shutdown()


def wait_until_responsive(listener):
    listener.has_client.set()
    listener.is_responsive.wait()


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        wait_until_responsive(self.server)
        self.wfile.write(b"220 Ready\r\n")
        for line in self.rfile:
            self.server.commands.append(line.decode("latin-1").strip())
            verb = line[:4].upper()
            if verb == b"DATA":
                self.wfile.write(b"354 Continue\r\n")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
            self.wfile.write(self.server.replies.get(verb, b"250 OK") + b"\r\n")


def run_smtp_listener():
    listener = ThreadingTCPServer(("127.0.0.1", 0), SmtpHandler)
    listener.commands, listener.messages = [], []
    listener.replies = {
        b"EHLO": b"250-Hello\r\n250 AUTH PLAIN",
        b"AUTH": b"235 OK",
        b"QUIT": b"221",
    }
    return run_listener(listener)


def parse_body(content_type, content):
    """Return a JSON body's value, or a multipart form's fields as bytes."""
    if not content_type.startswith("multipart/"):
        return json.loads(content) if content else None
    form = message_from_bytes(f"Content-Type: {content_type}\n\n".encode() + content)
    return {
        part.get_param("name", header="content-disposition"): part.get_payload(decode=True)
        for part in form.get_payload()
    }


class JsonHandler(BaseHTTPRequestHandler):
    def respond(self):
        content = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        request_body = parse_body(self.headers.get("Content-Type", ""), content)
        self.server.requests.append((self.path, request_body))
        self.server.last_headers = self.headers
        wait_until_responsive(self.server)
        status, body = self.server.response
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    do_GET = do_POST = respond  # noqa: N815


def run_json_listener(response=(200, {})):
    """Record `(path, body)` in `requests`, and answer with `response`, a status and a body."""
    listener = ThreadingHTTPServer(("127.0.0.1", 0), JsonHandler)
    listener.requests, listener.response = [], response
    return run_listener(listener)
