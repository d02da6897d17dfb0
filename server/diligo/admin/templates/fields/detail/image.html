<a href="{{ data.url }}" target="_blank">
  <img class="console-image" src="{{ data.url }}" alt="{{ data.filename }}" />
</a>
