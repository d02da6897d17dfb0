{% extends "@core/detail.html" %}
{% block detail_title %}
<h3 class="card-title">{{ view.describe_row(raw_obj) }}</h3>
{% endblock %}
