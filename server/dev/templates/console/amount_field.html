<label class="amount-field">
  <span>{{ currency }}</span>
  <input name="amount" value="{{ amount }}" inputmode="decimal" aria-label="Amount in {{ currency }}" autocomplete="off" required>
</label>
