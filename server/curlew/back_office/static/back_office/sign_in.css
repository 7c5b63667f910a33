.sign-in {
  display: grid;
  gap: 20px;
  max-width: 340px;
  margin: 8vh auto 0;
  padding: 32px;
  border-radius: var(--card-radius);
  background: var(--surface);
}

.sign-in :is(h1, .errornote) {
  margin: 0;
}

.sign-in label {
  display: block;
  margin-bottom: 4px;
}

.sign-in input {
  width: 100%;
}
