main {
  overflow-wrap: anywhere;
}

.balance {
  margin-top: 20px;
  padding: 24px 16px;
  border-radius: 20px;
  background: var(--surface);
  text-align: center;
}

.balance strong {
  font-size: 36px;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

.note {
  margin-top: 8px;
}

time.badge {
  align-content: center;
  font-size: 14px;
  line-height: 1.05;
}

time small {
  font-size: 11px;
  font-weight: 400;
}

.amount {
  flex: none;
  margin-left: auto;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.lent {
  color: var(--success);
}

.owed {
  color: var(--warning);
}

nav {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  margin-top: 12px;
}

nav a {
  padding: 12px 20px;
  border-radius: 12px;
  background: var(--surface);
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}

nav a:hover,
nav a:active {
  background: var(--surface-raised);
}
