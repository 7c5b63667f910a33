// The parts that every PDF has. Python supplies `data`, already formatted.
#let data = json(bytes(sys.inputs.content))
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
#let amount(body, fill: colors.text) = text(number-width: "tabular", fill: fill, body)

#let banner(kind) = block(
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
      kind,
      text(size: 24pt, strong(data.title)),
      [#data.opening_date to #data.closing_date #if data.is_interim [(so far)]],
    )
  },
)

#let account-details = grid(
  columns: (1fr, auto),
  align: (left, right),
  inset: 6pt,
  (caption[Account holder], strong(data.holder_name), ..data.address_lines).join[\ ],
  (caption[Issued], data.issue_date).join[\ ],
)

#let total-tiles(totals) = grid(
  columns: (1fr,) * totals.len(),
  column-gutter: 8pt,
  ..for (name, total) in totals {
    let body = stack(spacing: 8pt, caption(name), text(size: 13pt, strong(total)))
    (block(width: 100%, inset: 12pt, radius: 8pt, fill: colors.surface, body),)
  },
)

#let layout-document(kind, body) = {
  set document(title: "Curlew " + lower(kind) + ": " + data.title, author: "Curlew")
  set text(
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
  set strong(delta: 200)
  set page(
    paper: "a4",
    margin: (x: 16mm, top: 16mm, bottom: 22mm),
    footer: context caption[
      Curlew · #data.title · Questions? #data.support_email
      #h(1fr)
      Page #counter(page).display("1 of 1", both: true)
    ],
  )
  set table(inset: (x: 6pt, y: 7pt), stroke: (x: none, top: none, bottom: 0.5pt + colors.border))
  set table.cell(breakable: false)
  show heading: set text(size: 12pt, weight: "semibold")
  show heading: set block(above: 24pt, below: 6pt, inset: (x: 6pt))
  // A very long word may break anywhere, so that it never overprints the amounts beside it.
  show regex("[\\S&&[^\\p{Thai}\\x{200B}]]{24,}"): word => word.text.clusters().join(sym.zws)

  banner(kind)
  account-details
  body
}
