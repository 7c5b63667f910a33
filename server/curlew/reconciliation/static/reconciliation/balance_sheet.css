.balances {
  margin-bottom: 20px;
  padding: 8px 20px 12px;
  overflow-x: auto;
  border-radius: var(--card-radius);
  background: var(--surface);
}

.balances p {
  color: var(--text-muted);
}

.balances table {
  width: 100%;
}

.balances :is(td, th):not(:first-child) {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
