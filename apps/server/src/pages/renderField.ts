import { html, type Html } from '@dog-walker/design/html.ts';

interface Field {
  name: string;
  label: string;
  value?: string;
  error?: string;
  element?: 'input' | 'textarea';
  /** Further HTML attributes, such as `type` and `autocomplete`. */
  attributes?: Record<string, string | number | boolean>;
}

export function renderField({ name, label, value = '', error, element = 'input', attributes }: Field): Html {
  const errorAttributes = error ? { 'aria-invalid': 'true', 'aria-describedby': `${name}-error` } : {};
  return html`<div class="field">
    <label for=${name}>${label}</label>
    <${element} id=${name} name=${name} value=${value} ...${attributes} ...${errorAttributes} />
    ${error && html`<p id="${name}-error" class="error">${error}</p>`}
  </div>`;
}
