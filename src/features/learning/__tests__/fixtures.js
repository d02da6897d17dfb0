import { fireEventAsync, screen } from '@testing-library/react-native';

export const createArticle = fields => ({
  id: 'a1',
  track: 'newcomer',
  language: 'en',
  title: 'Reading a record',
  summary: 'What each field proves.',
  publishedAt: '2026-01-05T02:00:00Z',
  readingMinutes: 4,
  images: [],
  completed: false,
  bookmarked: false,
  body: 'Start with the status.',
  nextArticle: null,
  ...fields,
});

export const createImage = name => ({
  id: name,
  name,
  url: `/articles/a1/images/${name}`,
  altText: `Drawing of ${name}`,
  mediaType: 'image/png',
  width: 400,
  height: 500,
});

export const createLiveSession = fields => ({
  id: 's1',
  title: 'Cash flow',
  speaker: 'Course team',
  startsAt: '2026-01-05T12:00:00Z',
  state: 'scheduled',
  watchUrl: null,
  hasReminder: false,
  acceptsReminders: true,
  ...fields,
});

export const findButton = name => screen.findByRole('button', { name });

export const pressButton = async name =>
  fireEventAsync.press(await findButton(name));
