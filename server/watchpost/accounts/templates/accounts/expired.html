{% extends "accounts/base.html" %}
{% block title %}Sign-in expired{% endblock %}
{% block content %}
  <h1>This sign-in has expired</h1>
  <p>Go back to Watchpost and sign in again.</p>
{% endblock %}
