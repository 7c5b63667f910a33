<details class="optional-fields">
  <summary class="caption">Optional fields</summary>
  <div>
    <label class="fields"><span class="caption">occurredAt, in Sydney</span><input type="datetime-local" name="occurred_at" step="1"></label>
    <label class="fields"><span class="caption">operatorFee, within the amount</span><input name="operator_fee" inputmode="decimal"></label>
    <label class="fields"><span class="caption">tokenRef</span><input name="token_ref"></label>
    <label class="fields"><span class="caption">id</span><input name="event_id" placeholder="Generated"></label>
    <label class="fields"><span class="caption">requestId, on a decline</span><input name="request_id" placeholder="{{ request_id_placeholder }}"></label>
    <label class="fields">
      <span class="caption">declineReason, on a decline</span>
      <select name="decline_reason">
        <option value=""></option>
        {% for reason in issuer_decline_reasons %}<option value="{{ reason }}">{{ reason.label }}</option>{% endfor %}
      </select>
    </label>
    <label class="row"><input type="checkbox" name="allows_partial_approval"> allowsPartialApproval</label>
  </div>
</details>
