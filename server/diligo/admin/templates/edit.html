{% extends "@core/edit.html" %}
{% block form_before %}
<input type="hidden" name="revision" value="{{ view.compute_revision(raw_obj) }}" />
{% if errors and errors.revision %}
<div class="alert alert-warning" role="alert">
  <span>
    {{ errors.revision }}
    <a href="{{ detail_url(request, view.key, raw_obj.id) }}" target="_blank">{{ get_text('action.view_saved') }}</a>
  </span>
</div>
{% endif %}
{% endblock %}
{% block edit_card_header %}
<div class="card-header"><h3 class="card-title">{{ view.describe_row(raw_obj) }}</h3></div>
{% endblock %}
