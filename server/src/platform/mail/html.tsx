// A mail's HTML part, drawn from its text so that the two cannot differ.
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';

import { type Config, publicUrl } from '../config';

// Mail programs drop style sheets.
const STYLES = {
  body: 'margin:0;padding:20px;background:#f8f8f1;color:#001514;font:16px/1.5 -apple-system,Segoe UI,Roboto,sans-serif',
  card: 'max-width:560px;margin:auto;padding:20px;border-radius:12px;background:#fff;overflow-wrap:anywhere',
  sender: 'margin:0;color:#a60d3a;font-weight:600',
  title: 'font-size:22px;line-height:1.3',
  button:
    'display:inline-block;padding:12px 20px;border-radius:12px;background:#d11149;color:#fff;font-weight:600;text-decoration:none',
  code: 'font-size:32px;font-weight:700;letter-spacing:6px',
  footer: 'color:#4a4a4a;font-size:14px',
};

/** `Label: address` becomes a link if the address is this server's. */
function Paragraph(props: {
  text: string;
  origin: string;
  small: boolean;
}): VNode {
  const { text, origin, small } = props;
  const [, label = 'Abrir o link', href] =
    /^(?:(.+): )?(\S+)$/.exec(text) ?? [];
  const plain = small ? STYLES.footer : undefined;
  return (
    <p style={/^\d{6}$/.test(text) ? STYLES.code : plain}>
      {href?.startsWith(`${origin}/`) ? (
        <a href={href} style={plain ?? STYLES.button}>
          {label}
        </a>
      ) : (
        text
          .split('\n')
          .map((line, index) => [index > 0 && <br key={index} />, line])
      )}
    </p>
  );
}

export const htmlOf = (
  config: Config,
  { subject, text, footer }: Record<'subject' | 'text' | 'footer', string>
): string =>
  `<!doctype html>${render(
    <html lang='pt-BR'>
      <head>
        <meta charset='utf-8' />
        <meta name='viewport' content='width=device-width, initial-scale=1' />
        <title>{subject}</title>
      </head>
      <body style={STYLES.body}>
        <div style={STYLES.card}>
          <p style={STYLES.sender}>{config.ASSOCIATION_NAME}</p>
          <h1 style={STYLES.title}>{subject}</h1>
          {[text, footer].map((part) =>
            part
              .split('\n\n')
              .filter((paragraph) => paragraph && paragraph !== subject)
              .map((paragraph) => (
                <Paragraph
                  key={paragraph}
                  text={paragraph}
                  origin={publicUrl(config)}
                  small={part === footer}
                />
              ))
          )}
        </div>
      </body>
    </html>
  )}`;
