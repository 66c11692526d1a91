/** A notice's body, followed by what staff wrote. */
export const withMessages = (
  body: string,
  messages: (string | null | undefined)[],
  label = 'Mensagem da associação'
): string =>
  [body, ...messages.map((message) => message && `${label}: ${message}`)]
    .filter(Boolean)
    .join('\n');
