import { useState, type ReactElement } from 'react';
import { TEST_LOGINS } from '../../demo/testLogins';
import { createTestSession } from '../controlApi';
import type { DeviceCommand } from '../deviceProtocol';

export function LoginPanel({
  sendCommand,
}: {
  sendCommand: (command: DeviceCommand) => void;
}): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function signIn(email: string): void {
    setErrorMessage(null);
    createTestSession(email).then(
      session => sendCommand({ type: 'signIn', session }),
      error => setErrorMessage(error.response?.data.message ?? error.message),
    );
  }

  return (
    <section>
      <h2>Sign in to the demo</h2>
      {Object.values(TEST_LOGINS).map(({ email, label }) => (
        <button key={email} className="login" onClick={() => signIn(email)}>
          {label} <span className="hint">{email}</span>
        </button>
      ))}
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
