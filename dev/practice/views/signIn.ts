import { html } from "../engine/html";
import { getParameter } from "../engine/routing";
import { startSession } from "../engine/session";
import type { Page, Redirect, RequestContext } from "../engine/types";
import { TEST_LOGIN } from "../testLogin";

function renderSignInForm({ form }: RequestContext): Page {
  const content = html`<form class="form login-container" method="post">
    <h1>Log in</h1>
    <p class="note">
      This is a practice site, so never type a real password. Use <b>${TEST_LOGIN.username}</b> with
      the password <b>${TEST_LOGIN.password}</b>.
    </p>
    <label
      >Username<input
        name="username"
        value="${form?.get("username") ?? ""}"
        autocapitalize="none"
        autocomplete="off"
        required
    /></label>
    <label>Password<input name="password" type="password" autocomplete="off" required /></label>
    ${form && html`<p class="error" role="alert">That username or password is not right.</p>`}
    <button class="button" type="submit">Log in</button>
  </form>`;
  return { kind: "sign-in", title: "Log in", content };
}

/** Shows the form, and calls `completeSignIn` when a POST carries the test login. */
export function handleSignIn(
  context: RequestContext,
  completeSignIn = startSession,
): Page | Redirect {
  const { form, site } = context;
  const isValid =
    form?.get("username")?.trim().toLowerCase() === TEST_LOGIN.username &&
    form.get("password") === TEST_LOGIN.password;
  if (!isValid) return renderSignInForm(context);
  return completeSignIn(
    context,
    getParameter(context, site.signIn.returnParameter) || site.signIn.landingUrl,
  );
}
