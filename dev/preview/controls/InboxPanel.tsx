import type { ReactElement } from 'react';
import type { MailMessage } from '../../environment/mailInbox';

export function InboxPanel({
  messages,
}: {
  messages: MailMessage[];
}): ReactElement {
  const codeMessage = messages.find(message => message.signInCode !== null);
  return (
    <section>
      <h2>Mail inbox</h2>
      {codeMessage && (
        <div className="sign-in-code">
          <output aria-label="Latest sign-in code">
            {codeMessage.signInCode}
          </output>
          <p className="hint">Sign-in code for {codeMessage.recipient}</p>
        </div>
      )}
      {messages.length === 0 && (
        <p className="hint">
          Sign in with any e-mail address. Its code appears here, and no message
          leaves this machine.
        </p>
      )}
      {messages.map(({ id, subject, recipient, text }) => (
        <details key={id}>
          <summary>
            {subject}
            <p className="hint">{recipient}</p>
          </summary>
          <pre>{text}</pre>
        </details>
      ))}
    </section>
  );
}
