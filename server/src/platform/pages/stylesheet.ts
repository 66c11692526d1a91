// The app's look (LOOK.md), for pages that the server draws.
export const STYLESHEET = `
:root { color-scheme: light dark; --card: #fff; --text: #001514; --soft: #4a4a4a; --link: #a60d3a; --field: #f8f8f1; --alert: #fadada }
@media (prefers-color-scheme: dark) {
  :root { --card: #0f2423; --text: #f4f6f5; --soft: #c2cccb; --link: #ff8fab; --field: #001514; --alert: #4a1322 }
}
* { box-sizing: border-box }
body { margin: 0; min-height: 100vh; padding: 40px 20px; display: grid; place-content: center; grid-template-columns: minmax(0, 420px); gap: 20px; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, sans-serif; color: var(--text); background: #a60d3a linear-gradient(150deg, #001514, #3d0a1c 55%, #a60d3a) }
body.wide { grid-template-columns: minmax(0, 720px) }
header, nav { color: #fff; text-align: center }
header strong { display: block; font-size: 32px; line-height: 1.2; letter-spacing: 1px }
main { padding: 20px; border-radius: 20px; background: var(--card); box-shadow: 0 10px 15px #0003; overflow-wrap: anywhere }
h1 { margin: 0 0 10px; font-size: 24px }
h2 { margin: 30px 0 10px; padding-bottom: 5px; border-bottom: 1px solid #8a8a8a66; font-size: 18px; color: var(--link) }
a { color: var(--link) }
label { display: block; margin: 15px 0 5px; font-size: 14px; font-weight: 600; color: var(--soft) }
input, button { width: 100%; min-height: 55px; border-radius: 12px; font: inherit }
input { padding: 0 15px; border: 1px solid #8a8a8a; background: var(--field); color: inherit }
input[aria-invalid='true'] { border: 2px solid var(--link) }
button { margin-top: 20px; border: 0; background: #d11149; color: #fff; font-weight: 600; cursor: pointer }
button:active { background: #a60d3a }
small { display: block; margin-top: 5px; font-size: 14px; color: var(--soft) }
[role='alert'] { color: var(--link) }
[role='alert']::before { content: '⚠︎ ' }
p[role='alert'] { padding: 10px 15px; border-radius: 12px; background: var(--alert) }
.aside { display: block; margin-top: 10px; padding: 10px; text-align: center }
button.aside { min-height: 44px; margin-top: 5px; background: none; color: var(--link); font-weight: 400; text-decoration: underline }
p { white-space: pre-line }
.box { position: relative }
.box:has(.eye) input { padding-right: 55px }
.eye { position: absolute; top: 0; right: 0; width: 55px; margin: 0; line-height: 0; background: none !important; color: var(--soft) }
.eye[aria-pressed='false'] line { display: none }
#code { font-size: 24px; letter-spacing: 6px; text-align: center }
nav a { display: inline-block; min-width: 150px; padding: 10px 20px; border: 1px solid #fff9; border-radius: 25px; color: #fff; font-weight: 600; text-decoration: none }
`;
