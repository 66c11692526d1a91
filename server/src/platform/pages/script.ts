// The pages' only script. Without it, the show-password button stays hidden.
export const SCRIPT = `
for (const eye of document.querySelectorAll('.eye')) {
  eye.hidden = false;
  eye.onclick = () => {
    const input = eye.previousElementSibling;
    const show = input.type === 'password';
    input.type = show ? 'text' : 'password';
    eye.setAttribute('aria-pressed', show);
  };
}
`;
