{% extends "@core/login.html" %}
{% block login_logo %}
<h1 class="text-center mb-4">{{ self.brand() }}</h1>
{% endblock %}
{% block navbar_extra %}{% endblock %}
