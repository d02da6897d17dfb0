{% extends "@core/layout.html" %}
{% block brand %}
<span class="console-brand">
  <img src="{{ static_url(request, 'icon.png') }}" alt="" />{{ app_title }}
</span>
{% endblock %}
{% block navbar_extra %}
<span class="align-self-center text-secondary me-3">{{ get_text('time_zone') }}</span>
{% endblock %}
