// The layout of a PDF expense export. expenses/pdf_rendering.py supplies its data.
#import "shared.typ": amount, caption, colors, data as report, layout-document, total-tiles

#let category-table = table(
  columns: (1fr, 100pt),
  align: (left, right),
  table.header(caption[Category], caption[Your cost (AUD)]),
  ..for (name, total) in report.category_totals { (name, amount(total)) },
)

#let expense-row(row) = (
  caption(str(row.number)),
  row.date,
  [#strong(row.description) \ #if row.note != "" [#row.note \ ] #caption(row.details)],
  if row.rate == none { amount(row.price) } else [#amount(row.price) \ #caption[at #row.rate]],
  amount(row.value),
  amount(row.cost),
)

#let expense-table = table(
  columns: (32pt, 70pt, 1fr, 84pt, 62pt, 62pt),
  align: (left, left, left, right, right, right),
  table.header(
    ..([Row], [Date], [Expense], [Local amount], [AUD value], [Your cost]).map(caption),
  ),
  ..report.rows.map(expense-row).flatten(),
  table.cell(colspan: 4, fill: colors.surface, strong[Total (AUD)]),
  table.cell(colspan: 2, fill: colors.surface, strong(amount(report.total))),
)

#let receipt-notice(receipt) = if receipt.page_count > 0 [
  These pages may not show all of this PDF. The original is attached as #receipt.file_name.
] else if receipt.is_attached [
  This PDF can't be shown here. It needs a password, is damaged or took too long to open. The
  original is attached as #receipt.file_name, and is also in Curlew.
] else [
  This receipt couldn't be opened. Add it again in Curlew.
]

#let receipt-label(receipt, page-number) = block(
  width: 100%,
  inset: 12pt,
  radius: 8pt,
  fill: colors.surface,
  [
    #strong[Row #receipt.row_number · #receipt.description] \
    #caption(receipt.details)
    #if receipt.page_count > 1 { caption[· Page #page-number of #receipt.page_count] }
    #if receipt.is_attached or receipt.page_count == 0 { parbreak() + receipt-notice(receipt) }
  ],
)

#let receipt-page(receipt, page-number) = {
  pagebreak(weak: true)
  receipt-label(receipt, page-number)
  block(
    height: 1fr,
    image(
      receipt.file_name,
      page: page-number,
      width: 100%,
      height: 100%,
      fit: "contain",
      alt: "Receipt for row " + str(receipt.row_number),
    ),
  )
}

#show: layout-document.with(if report.is_work_only { "Work expenses" } else { "Expenses" })
#total-tiles(report.totals)

#if report.category_totals.len() > 0 [
  = By category
  #category-table
]

= Expenses
#expense-table
#pad(x: 6pt, caption[
  Your cost is your own part of each bill, after refunds and without deposits on hold. A pending
  amount can still change. Dates are local, and a rate is the local amount per AUD.
  #if report.has_cash [A cash withdrawal counts only what no cash expense explains.]
])

#for receipt in report.receipts {
  if receipt.is_attached {
    pdf.attach(receipt.file_name, mime-type: "application/pdf", description: receipt.description)
  }
  if receipt.page_count == 0 { pagebreak(weak: true) + receipt-label(receipt, none) }
  for index in range(receipt.page_count) { receipt-page(receipt, index + 1) }
}
