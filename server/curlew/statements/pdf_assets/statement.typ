// The layout of a PDF statement. pdf_rendering.py supplies its data.
#import "shared.typ": amount, caption, colors, data as statement, layout-document, total-tiles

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
  columns: (70pt, 1fr, 76pt, 80pt, 80pt),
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

#show: layout-document.with(if statement.trip_totals == none { "Statement" } else { "Trip statement" })
#if statement.trip_totals != none { total-tiles(statement.trip_totals) }
#if statement.trip_costs.len() > 0 [
  = What this trip cost
  #cost-table(statement.trip_costs)
]

= Your wallets
#balance-table
#pad(x: 6pt, caption[
  A balance is what you could spend. A card purchase comes out when the merchant places its hold,
  and any later difference has its own line. A rate is the foreign amount per unit of the wallet's
  currency. Dates are in #statement.time_zone time.
  #if statement.trip_totals != none [
    Your wallets show everything between the trip's dates. The trip's totals count your part of its
    bookings, purchases and expenses, less refunds and deposits on hold.
  ]
])

#for wallet in statement.wallets [
  = #wallet.currency wallet
  #wallet-table(wallet)
]
