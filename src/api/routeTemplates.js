import pathTemplates from './generated/pathTemplates.json';

const isParameter = segment => segment.startsWith('{');

function matchesTemplate(path, template) {
  const segments = path.split('/');
  const templateSegments = template.split('/');
  return (
    segments.length === templateSegments.length &&
    templateSegments.every(
      (segment, index) => isParameter(segment) || segment === segments[index],
    )
  );
}

/** Returns a request's route without its values: `GET /reports/{id}`. */
export function getRouteTemplate({ method = 'GET', url }) {
  const [path] = url.split('?');
  const template = pathTemplates.includes(path)
    ? path
    : pathTemplates.find(candidate => matchesTemplate(path, candidate));
  return `${method} ${template ?? '(unknown route)'}`;
}
