from tests.handbook.documents import create_docx, parse_word_xml

LIST_DEFINITION = """<w:abstractNum w:abstractNumId="90">
<w:lvl w:ilvl="0"><w:start w:val="1"/><w:numFmt w:val="decimal"/><w:lvlText w:val="%1."/></w:lvl>
<w:lvl w:ilvl="1"><w:numFmt w:val="lowerLetter"/><w:lvlText w:val="%1%2)"/></w:lvl>
</w:abstractNum>"""


def convert_body(convert, build):
    return convert(".docx", create_docx(build)).body_markdown


def add_list_item(document, text, numbering, level=0):
    properties = document.add_paragraph(text)._p.get_or_add_pPr().get_or_add_numPr()
    properties.get_or_add_numId().val = numbering.numId
    properties.get_or_add_ilvl().val = level


def test_headings_lists_and_tables_keep_their_order(convert):
    def build(document):
        document.add_heading("Kasos uždarymas", 0)
        document.add_heading("Steps", 1)
        document.add_paragraph("Print the report.", "List Number")
        document.add_paragraph("Two copies", "List Bullet 2")
        document.add_paragraph("Count the cash.", "List Number")
        table = document.add_table(2, 2)
        for cell, text in zip(table._cells, ["Note", "Count", "€5 | €10", "4"], strict=True):
            cell.text = text
        document.add_paragraph("Lock up.")

    assert convert(".docx", create_docx(build)) == (
        "Kasos uždarymas",
        "## Steps\n\n1. Print the report.\n   - Two copies\n2. Count the cash.\n\n"
        "| Note | Count |\n| --- | --- |\n| €5 \\| €10 | 4 |\n\nLock up.",
    )


def test_numbering_continues_across_a_note_and_restarts_where_word_does(convert):
    def build(document):
        definitions = document.part.numbering_part.element
        definitions.insert(0, parse_word_xml(LIST_DEFINITION))
        first_list, second_list = definitions.add_num(90), definitions.add_num(90)
        second_list.add_lvlOverride(0).add_startOverride(1)
        add_list_item(document, "Stop", first_list)
        document.add_paragraph("It is hot.")
        add_list_item(document, "Clean", first_list)
        add_list_item(document, "inside", first_list, level=1)
        document.add_paragraph("Weekly:")
        add_list_item(document, "Descale", second_list)

    expected_body = "1. Stop\n\nIt is hot.\n\n2. Clean\n   - 2a) inside\n\nWeekly:\n\n1. Descale"
    assert convert_body(convert, build) == expected_body


def test_bold_and_struck_out_text_is_marked(convert):
    def build(document):
        paragraph = document.add_paragraph()
        paragraph.add_run("Warning: ").bold = True
        paragraph.add_run("€150").font.strike = True
        paragraph.add_run(" €100")

    assert convert_body(convert, build) == "**Warning**: ~~€150~~ €100"


def test_tracked_changes_are_accepted_and_hidden_text_is_dropped(convert):
    xml = """<w:p><w:r><w:t xml:space="preserve">Leave </w:t></w:r>
    <w:del><w:r><w:delText>€150</w:delText></w:r></w:del><w:ins><w:r><w:t>€100</w:t></w:r></w:ins>
    <w:r><w:rPr><w:vanish/></w:rPr><w:t>hidden</w:t></w:r></w:p>"""
    body = convert_body(convert, lambda doc: doc.element.body.insert(0, parse_word_xml(xml)))
    assert body == "Leave €100"


def test_content_controls_and_text_boxes_are_read(convert):
    xml = """<w:sdt><w:sdtContent><w:p><w:r><w:t>Open it.</w:t><w:pict><w:txbxContent>
    <w:p><w:r><w:t>Wear gloves.</w:t></w:r></w:p>
    </w:txbxContent></w:pict></w:r></w:p></w:sdtContent></w:sdt>"""
    body = convert_body(convert, lambda doc: doc.element.body.insert(0, parse_word_xml(xml)))
    assert body == "Open it.\n\nWear gloves."


def test_merged_cells_keep_the_columns_aligned(convert):
    def build(document):
        table = document.add_table(3, 3)
        table.cell(0, 0).merge(table.cell(0, 1)).text = "Unit"
        table.cell(1, 2).merge(table.cell(2, 2)).text = "5 °C"
        for position, text in {(0, 2): "Limit", (1, 0): "Milk", (2, 0): "Cream"}.items():
            table.cell(*position).text = text

    assert convert_body(convert, build).splitlines() == [
        "| Unit |  | Limit |",
        "| --- | --- | --- |",
        "| Milk |  | 5 °C |",
        "| Cream |  | 5 °C |",
    ]
