{% extends "@core/index.html" %}
{% block header %}
<h1>{{ title }}</h1>
{% endblock %}
