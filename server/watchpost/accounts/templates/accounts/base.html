<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark light">
    <link rel="icon" href="data:,">
    <title>{% block title %}{% endblock %} · Watchpost</title>
    <style nonce="{{ nonce }}">{% include "accounts/fonts.css" %}{% include "accounts/page.css" %}</style>
  </head>
  <body>
    <main>
      <svg class="logo" viewBox="0 0 96 96" role="img" aria-label="Watchpost">
        <path fill="#FFFFFF" d="M46 4.7a6 6 0 0 1 4 0l31 11a6 6 0 0 1 4 5.7V46c0 21-13.5 37.5-34.7 45.6a6.4 6.4 0 0 1-4.6 0C24.5 83.5 11 67 11 46V21.4a6 6 0 0 1 4-5.7z"/>
        <path fill="#14152A" d="M38 45h20v5h-3.5L59 74h-7l-1-9h-6l-1 9h-7l4.5-24H38z"/>
        <circle cx="48" cy="34" r="7" fill="#4662DE"/>
        <path fill="none" stroke="#4662DE" stroke-width="4" stroke-linecap="round" d="M36.5 27a13.5 13.5 0 0 0 0 14M59.5 27a13.5 13.5 0 0 1 0 14M29 24a21.5 21.5 0 0 0 0 20M67 24a21.5 21.5 0 0 1 0 20"/>
      </svg>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
