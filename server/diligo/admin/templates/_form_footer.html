{# The library also offers "Save and add another" where nothing can be added. #}
<div class="card-footer">
  <div class="btn-list flex-row-reverse">
    <button type="submit" class="{{ cls('form.save_button') }}">{{ _("Save") }}</button>
    {% if view.can_create(request) %}
    <button type="submit" name="_continue_editing" class="btn">{{ _("Save and continue editing") }}</button>
    <button type="submit" name="_add_another" class="btn">{{ _("Save and add another") }}</button>
    {% endif %}
    <a href="{{ back_url(request, view.key) }}" class="btn btn-ghost-secondary">{{ _("Cancel") }}</a>
  </div>
</div>
