import { buildMessagePage, type Page } from './sendPage.ts';

export const notFoundPage: Page = buildMessagePage(
  'We can’t find that page',
  'Check the link for a typo, or ask your dog walker for their latest one.',
);

export const failurePage: Page = buildMessagePage('Something went wrong', 'Go back and try again in a minute.');
