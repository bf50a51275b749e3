import { useEffect, useState } from "react";

import { ChoiceGroup } from "./ChoiceGroup";
import { previewOptions } from "./options";
import { SESSION_TOKEN_KEY } from "./storage-keys";

type TestLogin = { email: string; name: string; description: string };

const RETRY_INTERVAL_MS = 1000;

async function requestJson<Result>(path: string, init?: RequestInit): Promise<Result> {
  const response = await fetch(previewOptions.apiUrl + path, init);
  if (!response.ok) throw new Error(`${path} returned ${response.status}`);
  return (await response.json()) as Result;
}

export function LoginChoices({ onChange }: { onChange: () => void }) {
  const [logins, setLogins] = useState<TestLogin[]>();
  const [failureCount, setFailureCount] = useState(0);
  const [selectedEmail, setSelectedEmail] = useState<string | null>();

  // The API may still be seeding its demo data when the page opens.
  useEffect(() => {
    requestJson<TestLogin[]>("/dev/logins").then(setLogins, () => {
      setTimeout(() => setFailureCount(failureCount + 1), RETRY_INTERVAL_MS);
    });
  }, [failureCount]);

  async function switchLogin(email: string | null) {
    const session =
      email &&
      (await requestJson<{ token: string }>("/dev/sign-in", {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ email }),
      }));
    // Each login starts as a freshly installed app.
    localStorage.clear();
    if (session) localStorage.setItem(SESSION_TOKEN_KEY, session.token);
    setSelectedEmail(email);
    onChange();
  }

  if (!logins) return <p>Waiting for the API at {previewOptions.apiUrl}…</p>;
  return (
    <ChoiceGroup
      title="Test login"
      choices={[
        ...logins.map(({ email, name, description }) => ({
          label: name,
          value: email,
          description,
        })),
        { label: "Signed out", value: null, description: "The terminal prints sign-in codes" },
      ]}
      value={selectedEmail}
      onChange={switchLogin}
    />
  );
}
