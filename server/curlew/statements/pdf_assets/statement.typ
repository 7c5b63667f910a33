// The layout of a PDF statement. pdf_rendering.py supplies `statement`, already formatted.
#let statement = json(bytes(sys.inputs.statement))
#let white-logo = bytes(sys.inputs.logo.replace(regex("#[0-9a-f]{6}"), "#ffffff"))

#let colors = (
  text: rgb("#10203d"),
  muted: rgb("#5b6577"),
  border: rgb("#dfe4ec"),
  surface: rgb("#f1f5fd"),
  credit: rgb("#17753a"),
  brand: (rgb("#12306e"), rgb("#2458c4"), rgb("#4f8cf5")),
)
#let caption(body) = text(size: 7.5pt, fill: colors.muted, body)

#set document(title: "Curlew statement: " + statement.title, author: "Curlew")
#set text(
  font: (
    "Inter",
    "Noto Sans Thai",
    "Noto Sans Arabic",
    "Noto Sans Devanagari",
    "Noto Sans CJK JP",
    "Noto Emoji",
  ),
  size: 9pt,
  fill: colors.text,
  lang: "en",
  region: "AU",
)
#set strong(delta: 200)
#set page(
  paper: "a4",
  margin: (x: 16mm, top: 16mm, bottom: 22mm),
  footer: context caption[
    Curlew · #statement.title · Questions? #statement.support_email
    #h(1fr)
    Page #counter(page).display("1 of 1", both: true)
  ],
)
#set table(inset: (x: 6pt, y: 7pt), stroke: (x: none, top: none, bottom: 0.5pt + colors.border))
#set table.cell(breakable: false)
#show heading: set text(size: 12pt, weight: "semibold")
#show heading: set block(above: 24pt, below: 6pt, inset: (x: 6pt))
// A very long word may break anywhere, so that it never overprints the amounts beside it.
#show regex("[\\S&&[^\\p{Thai}\\x{200B}]]{24,}"): word => word.text.clusters().join(sym.zws)

#let amount(body, fill: colors.text) = text(number-width: "tabular", fill: fill, body)

#let banner = block(
  width: 100%,
  inset: 20pt,
  radius: 12pt,
  fill: gradient.linear(..colors.brand, angle: 20deg, space: rgb),
  {
    set text(fill: white)
    grid(
      columns: 2,
      align: horizon,
      column-gutter: 5pt,
      image(white-logo, width: 24pt, alt: "Curlew logo"), text(size: 16pt, strong[curlew]),
    )
    v(10pt)
    stack(
      spacing: 10pt,
      if statement.trip_totals == none [Monthly statement] else [Trip statement],
      text(size: 24pt, strong(statement.title)),
      [#statement.opening_date to #statement.closing_date #if statement.is_interim [(so far)]],
    )
  },
)

#let account-details = grid(
  columns: (1fr, auto),
  align: (left, right),
  inset: 6pt,
  (caption[Account holder], strong(statement.holder_name), ..statement.address_lines).join[\ ],
  (caption[Issued], statement.issue_date).join[\ ],
)

#let trip-totals(totals) = grid(
  columns: (1fr,) * totals.len(),
  column-gutter: 8pt,
  ..for (name, total) in totals {
    let body = stack(spacing: 8pt, caption(name), text(size: 13pt, strong(total)))
    (block(width: 100%, inset: 12pt, radius: 8pt, fill: colors.surface, body),)
  },
)

#let balance-table = table(
  columns: (1.7fr, 1fr, 1fr, 1fr, 1fr),
  align: (left, right, right, right, right),
  table.header(
    ..([Wallet], [Opening balance], [Money in], [Money out], [Closing balance]).map(caption),
  ),
  ..for wallet in statement.wallets {
    (
      [#strong(wallet.currency) #h(3pt) #caption(wallet.currency_name)],
      amount(wallet.opening_balance),
      amount(wallet.money_in),
      amount(wallet.money_out),
      strong(amount(wallet.closing_balance)),
    )
  },
)

#let balance-row(name, balance) = (
  table.cell(colspan: 4, fill: colors.surface, name),
  table.cell(fill: colors.surface, strong(amount(balance))),
)

#let line-row(line) = (
  line.date,
  if line.details == "" { line.description } else [#line.description \ #caption(line.details)],
  caption(line.receipt_number),
  if line.is_credit { amount("+" + line.amount, fill: colors.credit) } else { amount(line.amount) },
  amount(line.balance),
)

#let wallet-table(wallet) = table(
  columns: (44pt, 1fr, 88pt, 84pt, 84pt),
  align: (left, left, left, right, right).map(side => side + horizon),
  table.header(
    caption[Date],
    caption[Description],
    caption[Receipt number],
    caption[Amount (#wallet.currency)],
    caption[Balance (#wallet.currency)],
  ),
  ..balance-row(strong[Opening balance], wallet.opening_balance),
  ..wallet.lines.map(line-row).flatten(),
  ..balance-row(
    [
      #strong[Closing balance] #h(3pt)
      #if wallet.held_amount != none { caption[after #wallet.held_amount still on hold] }
    ],
    wallet.closing_balance,
  ),
)

#let cost-table(costs) = table(
  columns: (72pt, 1fr, 100pt),
  align: (left, left, right).map(side => side + horizon),
  table.header(caption[Date], caption[Description], caption[Your cost (AUD)]),
  ..for cost in costs {
    (cost.date, [#cost.description \ #caption(cost.details)], amount(cost.amount))
  },
)

#banner
#account-details
#if statement.trip_totals != none { trip-totals(statement.trip_totals) }
#if statement.trip_costs.len() > 0 [
  = What this trip cost
  #cost-table(statement.trip_costs)
]

= Your wallets
#balance-table
#pad(x: 6pt, caption[
  A balance is what you could spend. A card purchase comes out when the merchant places its hold,
  and any later difference has its own line. Dates are in #statement.time_zone time.
  #if statement.trip_totals != none [
    Your wallets show everything between the trip's dates. The trip's totals count your part of its
    bookings, purchases and expenses, less refunds and deposits on hold.
  ]
])

#for wallet in statement.wallets [
  = #wallet.currency wallet
  #wallet-table(wallet)
]
