import { html as createNodes } from 'htm/preact';
import { h, type VNode } from 'preact';
import { render } from 'preact-render-to-string';

export type Html = VNode;

/** The template tag for all HTML. Every interpolated value is escaped. */
export const html: (strings: TemplateStringsArray, ...values: unknown[]) => Html = createNodes;

export function renderDocument(content: Html): string {
  return `<!doctype html>${render(h('html', { lang: 'en-GB' }, content))}`;
}
