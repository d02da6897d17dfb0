{% extends "@core/base.html" %}
{% block favicon %}
<link rel="icon" href="{{ static_url(request, 'icon.png') }}" />
{% endblock %}
{# The library's block loads a font from another host. #}
{% block fonts %}{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ static_url(request, 'console.css') }}" />
{% endblock %}
