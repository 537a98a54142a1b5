import { rewriteResponses } from './pageRoutes';
import { signIn } from './phonePage';

/** `name` is a trade or 'hub'. */
export async function signInAsSeedUser(
  page,
  name,
  { deviceSettings, addRoutes } = {},
) {
  await rewriteResponses(page, '**/api/**', body => body);
  await addRoutes?.();
  await signIn(
    page,
    {
      email: `${name}@inrush.example`,
      password: process.env.TEST_SEED_PASSWORD,
    },
    deviceSettings,
  );
}

/** Resolves once the last article is cached, which is the final prefetch. */
export function waitForPrefetch(page) {
  return page.waitForFunction(() => {
    const keys = Object.keys(localStorage);
    const listKey = keys.find(key => key.endsWith('/responses/articles'));
    const lastArticle = JSON.parse(localStorage.getItem(listKey))?.data.at(-1);
    return (
      lastArticle &&
      keys.some(key => key.endsWith(`/responses/article-${lastArticle.id}`))
    );
  });
}
