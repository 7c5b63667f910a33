@import url('../core/brand.css');

:root {
  --virtual-card: linear-gradient(135deg, #12306e, #2458c4 60%, #4f8cf5);
  --physical-card: linear-gradient(135deg, #b8480a 40%, #ff9500);
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    400 14px/1.45 Inter,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 28px;
  letter-spacing: -0.02em;
  span {
    margin-left: 8px;
    color: var(--text-muted);
    font-size: 18px;
    font-weight: 400;
    letter-spacing: 0;
  }
}

h2 {
  font-size: 18px;
  scroll-margin-top: 40px;
}

h3 {
  font-size: 15px;
}

ul {
  padding: 0;
  list-style: none;
}

dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 8px 12px;
}

dt {
  color: var(--text-muted);
}

dd {
  text-align: right;
}

code {
  color: var(--text);
  font: inherit;
  user-select: all;
}

summary {
  cursor: pointer;
}

input,
select,
button,
.button,
.amount-field {
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

::placeholder {
  color: var(--text-muted);
}

button,
.button {
  display: inline-flex;
  align-items: center;
  padding: 0 14px;
  border: 0;
  background: var(--surface-raised);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;

  &:hover {
    filter: brightness(1.15);
  }

  &:active {
    filter: brightness(0.85);
  }

  &:disabled {
    opacity: 0.4;
    pointer-events: none;
  }

  &.primary {
    background: var(--accent);
    color: var(--on-accent);
  }

  &.danger {
    color: var(--danger);
  }
}

.amount-field {
  display: flex;
  flex: 1 1 0;
  align-items: center;
  gap: 8px;
  width: 132px;

  span {
    flex: none;
    color: var(--text-muted);
    font-size: 12px;
  }

  input {
    width: 100%;
    height: 100%;
    padding: 0;
    border: 0;
    border-radius: 0;
    outline: 0;
    background: none;
    font-variant-numeric: tabular-nums;
    text-align: right;
  }

  &:focus-within {
    outline: 2px solid var(--accent);
  }
}

.caption {
  color: var(--text-muted);
  font-size: 13px;
  font-weight: 400;
}

.badge {
  padding: 2px 8px;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor 14%, transparent);
  color: var(--accent);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;

  &:is(.settled, .approved) {
    color: var(--success);
  }

  &:is(.pending, .manual_review) {
    color: var(--warning);
  }

  &:is(.declined, .rejected) {
    color: var(--danger);
  }
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.grow {
  flex-grow: 1;
}

.fields {
  display: grid;
  gap: 8px;
}

.stack {
  display: grid;
  align-content: start;
  gap: 16px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  gap: 16px;
}

.divided > li + li {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--surface-raised);
}
