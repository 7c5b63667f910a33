/* The list and record pages that the Django admin renders. */

.back-link {
  display: inline-block;
  margin-bottom: 12px;
}

#content .object-tools {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  float: none;
  margin: 0 0 20px;
}

#content .object-tools li {
  height: auto;
  margin: 0;
}

#content .object-tools a.historylink {
  background: var(--surface);
  color: var(--text);
}

fieldset.module,
#changelist .results,
#changelist-filter {
  box-sizing: border-box;
  padding: 8px 12px;
  border-radius: var(--card-radius);
  background: var(--surface);
}

#changelist-filter {
  flex-basis: 200px;
  margin-left: 20px;
}

#content .module h2,
#content table :is(tr, thead th) {
  border-top: 0;
  background: none;
  letter-spacing: 0;
  text-transform: none;
}

#content .module h2 {
  border: 0;
  color: var(--text);
  font-size: 16px;
  font-weight: 600;
}

#content tbody :is(td, th) {
  padding-block: 14px;
  font-size: 14px;
}

#content tbody tr:last-child :is(td, th),
.form-row:last-child,
#changelist .paginator {
  border: 0;
}

td[class*='amount'],
td[class*='balance'] {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

#changelist #toolbar {
  padding: 0;
  border: 0;
  background: none;
}

#content #toolbar #searchbar {
  padding: 10px 16px;
  font-size: 15px;
}

#content #toolbar input[type='submit'] {
  padding-inline: 20px;
  border: 0;
  background: var(--surface);
}

#changelist #changelist-search .help {
  padding: 0;
}

#content :is(.help, thead th) {
  font-size: 13px;
}

.operator-action {
  display: grid;
  justify-items: start;
  gap: 12px;
  margin-top: 20px;
}

.operator-action label {
  display: block;
  margin-bottom: 6px;
}

.operator-action .help {
  margin: 0;
}

.record-links {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 20px;
}

.record-links a {
  padding: 14px 16px;
  border-radius: var(--control-radius);
  background: var(--surface);
}

.record-links a:hover {
  background: var(--surface-raised);
}

.notice {
  padding: 12px 16px;
  border-radius: var(--control-radius);
  background: var(--message-warning-bg);
}

.aligned label {
  width: 200px;
  padding-top: 6px;
  color: var(--text-muted);
}

/* The search icon, each inline row's repeated title, and a read-only record's Close button. */
#toolbar label[for='searchbar'] img,
.inline-group .tabular td.original p,
.submit-row:not(:has(input)) {
  display: none;
}
