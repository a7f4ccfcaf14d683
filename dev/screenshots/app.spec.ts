import { defineScreenshots } from './capture';

defineScreenshots('storage', '/?scenario=storage-error', ({ capture }) => capture('error'));

defineScreenshots('route', '/unknown?scenario=empty', ({ capture }) => capture('not-found'));
