import seed from '../seed/organisations.json';

function renderAccountButtons(): string {
  return seed.organisations
    .filter((organisation) => organisation.has_sso)
    .flatMap(({ name, users }) => [
      `<h2>${name}</h2>`,
      ...users.map(
        (user) =>
          `<button name="email" value="${user.email}">${user.name} <small>${user.role}</small></button>`,
      ),
    ])
    .join('');
}

export function renderLoginPage(): string {
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Development sign-in</title>
<style>
  body { background: #f6f6fc; color: #141938; font: 16px system-ui, sans-serif; margin: 24px 16px; }
  h1 { font-size: 22px; }
  h2 { color: #525d78; font-size: 13px; margin: 20px 0 0; text-transform: uppercase; }
  form { display: grid; gap: 8px; }
  input, button { background: #fff; border: 1px solid #7f89a6; border-radius: 12px; box-sizing: border-box; color: inherit; font: inherit; min-height: 48px; padding: 0 16px; }
  button { text-align: left; }
  small { color: #525d78; float: right; }
  .primary { background: #4662de; border: 0; color: #fff; text-align: center; }
</style>
<h1>Development sign-in</h1>
<form method="post">
  <label for="email">Email</label>
  <input id="email" name="email" type="email" required>
  <button class="primary">Continue</button>
</form>
<form method="post">${renderAccountButtons()}</form>`;
}
