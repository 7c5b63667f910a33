@import url('../core/brand.css');

:root {
  --card-radius: 20px;
  --control-radius: 12px;

  /* The Django admin's own variables. */
  --font-family-primary: Inter, system-ui, sans-serif;
  --primary: var(--surface);
  --secondary: var(--surface);
  --body-bg: var(--background);
  --body-fg: var(--text);
  --body-loud-color: var(--text);
  --body-medium-color: var(--text-muted);
  --body-quiet-color: var(--text-muted);
  --header-bg: var(--background);
  --header-color: var(--text-muted);
  --link-fg: var(--accent);
  --link-hover-color: var(--text);
  --link-selected-fg: var(--accent);
  --hairline-color: var(--surface-raised);
  --border-color: var(--border);
  --darkened-bg: var(--surface);
  --selected-bg: var(--surface-raised);
  --error-fg: var(--danger);
  --message-success-bg: color-mix(in srgb, var(--success) 14%, transparent);
  --message-warning-bg: color-mix(in srgb, var(--warning) 14%, transparent);
  --message-error-bg: color-mix(in srgb, var(--danger) 14%, transparent);
  --button-fg: var(--on-accent);
  --button-bg: var(--accent);
  --button-hover-bg: var(--text);
  --default-button-bg: var(--accent);
  --default-button-hover-bg: var(--text);
  --close-button-bg: var(--text-muted);
  --close-button-hover-bg: var(--text);
  --object-tools-bg: var(--accent);
  --object-tools-hover-bg: var(--text);
}

#header {
  flex-wrap: wrap;
  gap: 12px;
  padding-block: 12px;
  border-bottom: 1px solid var(--surface-raised);
}

#branding,
.brand,
.main-navigation,
.operator-menu {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 24px;
}

.brand {
  gap: 8px;
  margin-right: 16px;
  font-size: 20px;
  font-weight: 600;
}

.brand span {
  padding: 4px 8px;
  border-radius: var(--control-radius);
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 12px;
}

.operator-menu span {
  max-width: 220px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.operator-menu button {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: var(--control-radius);
  background: var(--surface);
  font: inherit;
  cursor: pointer;
}

#content {
  max-width: 1200px;
  margin: 0 auto;
  padding-top: 32px;
}

#content h1 {
  color: var(--text);
  font-size: 28px;
  font-weight: 600;
  overflow-wrap: anywhere;
}

#content
  :is(
    input:is(
      [type='text'],
      [type='password'],
      [type='email'],
      [type='number'],
      [type='date']
    ),
    select,
    textarea
  ) {
  box-sizing: border-box;
  max-width: 100%;
  min-height: 44px;
  padding: 10px 16px;
  border-radius: var(--control-radius);
  font-size: 15px;
}

#content :is(input[type='submit'], .object-tools a) {
  box-sizing: border-box;
  height: 44px;
  padding: 12px 20px;
  border-radius: var(--control-radius);
  background-image: none;
  font-size: 15px;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

::placeholder {
  color: var(--text-muted);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.errornote {
  border: 0;
  border-radius: var(--control-radius);
  background: var(--message-error-bg);
}
