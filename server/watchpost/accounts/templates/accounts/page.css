:root {
  --background: #14152a;
  --surface: #1c2444;
  --control-border: #6b78a6;
  --text: #ffffff;
  --text-secondary: #aeb9d2;
  --accent: #93a8ff;
  --accent-fill: #4662de;
  --danger: #ff8a92;
  --danger-tint: #ff8a9224;
  --on-fill: #ffffff;
  --logo-background: #26305a;
}
@media (prefers-color-scheme: light) {
  :root {
    --background: #f6f6fc;
    --surface: #ffffff;
    --control-border: #7f89a6;
    --text: #141938;
    --text-secondary: #525d78;
    --accent: #3450c8;
    --danger: #b81f2d;
    --danger-tint: #b81f2d24;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    500 0.875rem/1.45 Montserrat,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  max-width: 430px;
  margin: 0 auto;
  padding: 32px 16px;
  text-align: center;
}
.logo {
  width: 64px;
  height: 64px;
  padding: 10px;
  border-radius: 16px;
  background: var(--logo-background);
}
h1 {
  margin: 12px 0 4px;
  font-size: 1.625rem;
  line-height: 1.25;
}
p {
  color: var(--text-secondary);
}
form {
  margin-top: 24px;
  text-align: start;
}
label {
  display: block;
  margin: 16px 0 8px;
  font-weight: 700;
}
input,
button {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  color: inherit;
  font: inherit;
}
input {
  border: 1px solid var(--control-border);
  border-radius: 12px;
  background: var(--surface);
  /* iOS zooms the page when a field's text is smaller. */
  font-size: 1rem;
}
input[aria-invalid] {
  border-color: var(--danger);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}
button {
  margin-top: 24px;
  border: 0;
  border-radius: 16px;
  background: var(--accent-fill);
  color: var(--on-fill);
  font-size: 0.9375rem;
  font-weight: 700;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.8;
}
.banner {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--danger-tint);
  color: var(--danger);
}
.banner svg {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: var(--danger);
  stroke-width: 1.8;
  stroke-linecap: round;
}
.error {
  margin-top: 8px;
  color: var(--danger);
  font-size: 0.75rem;
}
.hint {
  margin-top: 24px;
  font-size: 0.75rem;
}
/* Leaves room for the form on a small phone. */
@media (max-width: 340px) {
  main {
    padding-top: 0;
  }
  .logo {
    display: none;
  }
}
