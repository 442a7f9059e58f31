{% extends "accounts/base.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
  <h1>Sign in</h1>
  <p><bdi>{{ organisation.name }}</bdi></p>
  <form method="post" novalidate>
    {% csrf_token %}
    {% for error in form.non_field_errors %}
      <div class="banner" role="alert">
        <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="M12 8v4M12 16h.01"/></svg>
        {{ error }}
      </div>
    {% endfor %}

    <label for="email">Email</label>
    <input id="email" name="email" type="email" value="{{ form.email.value|default:'' }}" maxlength="254"
      autocomplete="username" autocapitalize="none" spellcheck="false" enterkeyhint="next" required
      {% if form.email.errors %}aria-invalid="true" aria-describedby="email-error"{% endif %}>
    {% if form.email.errors %}<div id="email-error" class="error">{{ form.email.errors.0 }}</div>{% endif %}

    <label for="password">Password</label>
    <input id="password" name="password" type="password"
      autocomplete="current-password" enterkeyhint="go" required
      {% if form.password.errors %}aria-invalid="true" aria-describedby="password-error"{% endif %}>
    {% if form.password.errors %}<div id="password-error" class="error">{{ form.password.errors.0 }}</div>{% endif %}

    <button type="submit">Sign in</button>
  </form>
  <p class="hint">Forgotten your password? Ask your admin to reset it.</p>
  <script nonce="{{ nonce }}">
    const button = document.querySelector("button");
    document.querySelector("form").addEventListener("submit", () => {
      button.disabled = true;
      button.textContent = "Signing in...";
    });
  </script>
{% endblock %}
