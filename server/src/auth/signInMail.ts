import type { Locale } from '@frimas/domain/locale';
import type { MailMessage } from '../mailer';

export function createSignInMail(
  to: string,
  code: string,
  locale: Locale,
): MailMessage {
  if (locale === 'en') {
    return {
      to,
      subject: `${code} is your Frimas code`,
      text: [
        `Your Frimas sign-in code: ${code}`,
        'It works once, for the next 10 minutes.',
        'If you did not ask for it, you can ignore this e-mail.',
      ].join('\n\n'),
    };
  }
  return {
    to,
    subject: `${code} est votre code Frimas`,
    text: [
      `Votre code de connexion Frimas : ${code}`,
      'Il est valide une seule fois, pendant 10 minutes.',
      'Si vous ne l’avez pas demandé, vous pouvez ignorer ce courriel.',
    ].join('\n\n'),
  };
}
