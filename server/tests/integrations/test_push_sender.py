"""Runs against a local server with the request and response shapes of Gorush's /api/push."""

import json

import pytest
from pydantic import HttpUrl

from crewmark.integrations.push_sender import GorushPushSender, PushError
from tests.support.listeners import run_json_listener

DATA = {"kind": "comment", "taskId": "1"}
FAILURE = {"type": "failed-push", "platform": "ios", "token": "***", "error": "BadDeviceToken"}


@pytest.fixture
def gateway():
    with run_json_listener((200, {"success": "ok", "counts": 1, "logs": []})) as listener:
        yield listener


@pytest.fixture
def send_push(server, gateway):
    url = HttpUrl(f"http://127.0.0.1:{gateway.port}")
    sender = GorushPushSender(url, "app.crewmark", server.runtime.database)
    return lambda person: server.client.portal.call(
        sender.send, person.user_id, "Title", "Text", DATA
    )


def register_device(person, platform="ios", token="token-1"):
    assert person.put("/me/device", json={"token": token, "platform": platform}).is_success


def get_only_notification(gateway):
    [(path, body)] = gateway.requests
    assert path == "/api/push"
    [notification] = body["notifications"]
    return notification


def test_an_ios_push_has_the_bundle_id_and_an_object_as_data(staff, gateway, send_push):
    register_device(staff)
    assert send_push(staff) is True
    assert get_only_notification(gateway) == {
        "tokens": ["token-1"],
        "platform": 1,
        "topic": "app.crewmark",
        "title": "Title",
        "message": "Text",
        "priority": "high",
        "sound": "default",
        "data": {"body": DATA},
    }


def test_an_android_push_has_no_topic_and_a_json_string_as_data(staff, gateway, send_push):
    register_device(staff, "android")
    send_push(staff)
    notification = get_only_notification(gateway)
    assert (notification["platform"], notification.get("topic")) == (2, None)
    assert json.loads(notification["data"]["body"]) == DATA


def test_a_user_without_a_device_is_unreachable(staff, gateway, send_push):
    assert (send_push(staff), gateway.requests) == (False, [])


def test_signing_out_unregisters_the_device(staff, send_push):
    register_device(staff)
    staff.post("/auth/logout")
    assert send_push(staff) is False


def test_withdrawing_the_permission_unregisters_the_device(staff, send_push):
    register_device(staff)
    staff.delete("/me/device")
    assert send_push(staff) is False


def test_a_shared_phone_receives_only_its_latest_users_pushes(staff, manager, send_push):
    register_device(staff)
    register_device(manager)
    assert (send_push(staff), send_push(manager)) == (False, True)


@pytest.mark.parametrize("response", [(500, {}), (200, "<html>"), (200, {"logs": [FAILURE]})])
def test_a_gateway_failure_is_a_push_error(staff, gateway, send_push, response):
    register_device(staff)
    gateway.response = response
    with pytest.raises(PushError):
        send_push(staff)


def test_reaching_one_of_two_devices_is_a_success(server, staff, gateway, send_push):
    register_device(staff)
    register_device(server.create_person(email=staff.email), token="token-2")
    gateway.response = 200, {"logs": [FAILURE]}
    assert send_push(staff) is True
