import { navigateTo } from "./router";

function submitSearch(form: HTMLFormElement): void {
  const url = new URL(form.action);
  for (const input of form.querySelectorAll("input")) url.searchParams.set(input.name, input.value);
  void navigateTo(url.href);
}

/** Shows the submitted text above the form. Nothing is sent or stored. */
function submitLocally(form: HTMLFormElement): void {
  const template = form.querySelector("template");
  const field = form.querySelector<HTMLInputElement | HTMLTextAreaElement>('[name="text"]');
  if (!template || !field) return;
  const entry = document.importNode(template.content, true);
  entry.querySelector("[data-text]")?.append(field.value);
  form.before(entry);
  field.value = "";
  if (form.dataset.exitUrl) void navigateTo(form.dataset.exitUrl);
}

export function handleSubmit(event: SubmitEvent): void {
  const form = event.target;
  if (!(form instanceof HTMLFormElement) || form.method === "post") return;
  event.preventDefault();
  if (form.matches("[data-local-form]")) submitLocally(form);
  else submitSearch(form);
}
