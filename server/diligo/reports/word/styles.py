"""The Word file's page geometry and styles."""

from docx.document import Document as WordDocument
from docx.enum.style import WD_STYLE_TYPE
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls
from docx.shared import Pt, RGBColor
from reportlab.lib.colors import Color

from diligo.reports.pdf import theme
from diligo.schemas import Language

LATIN_FONT = "Arial"
EAST_ASIAN_FONT = "Microsoft YaHei"
LANGUAGE_TAGS: dict[Language, str] = {"en": "en-GB", "zh": "zh-CN"}

NOTE_STYLE = "Note"
TABLE_TEXT_STYLE = "TableText"

# Size, space before and space after in points, and colour.
PARAGRAPH_STYLES = {
    "Normal": (10, 0, 6, theme.NAVY),
    "Title": (24, 120, 18, theme.NAVY),
    "Subtitle": (16, 0, 30, theme.DARK_GOLD),
    "Heading 1": (16, 24, 10, theme.NAVY),
    "Heading 2": (12, 16, 4, theme.NAVY),
    "Header": (8, 0, 0, theme.GREY),
    "Footer": (8, 0, 0, theme.GREY),
    NOTE_STYLE: (8.5, 3, 4, theme.GREY),
    TABLE_TEXT_STYLE: (8, 2, 2, theme.NAVY),
}


def format_color(color: Color) -> str:
    return color.hexval().removeprefix("0x").upper()


def apply_styles(word_document: WordDocument, language: Language) -> None:
    section = word_document.sections[0]
    section.page_width, section.page_height = Pt(theme.PAGE_WIDTH), Pt(theme.PAGE_HEIGHT)
    section.left_margin = section.right_margin = Pt(theme.SIDE_MARGIN)

    styles = word_document.styles
    for name in (NOTE_STYLE, TABLE_TEXT_STYLE):
        styles.add_style(name, WD_STYLE_TYPE.PARAGRAPH).base_style = styles["Normal"]
    # Automatic spacing between digits and Chinese characters would wrap case numbers.
    table_properties = styles[TABLE_TEXT_STYLE].element.get_or_add_pPr()
    for tag in ("autoSpaceDE", "autoSpaceDN"):
        table_properties.append(parse_xml(f'<w:{tag} {nsdecls("w")} w:val="0"/>'))
    for name, (size, space_before, space_after, color) in PARAGRAPH_STYLES.items():
        style = styles[name]
        # The template's properties name theme fonts, which take precedence over named fonts.
        properties = style.element.get_or_add_rPr()
        style.element.replace(
            properties,
            parse_xml(
                f'<w:rPr {nsdecls("w")}><w:rFonts w:ascii="{LATIN_FONT}" w:hAnsi="{LATIN_FONT}" '
                f'w:eastAsia="{EAST_ASIAN_FONT}"/>'
                f'<w:lang w:val="{LANGUAGE_TAGS[language]}" w:eastAsia="zh-CN"/></w:rPr>'
            ),
        )
        style.font.size = Pt(size)
        style.font.bold = size > 10
        style.font.color.rgb = RGBColor.from_string(format_color(color))
        style.paragraph_format.space_before = Pt(space_before)
        style.paragraph_format.space_after = Pt(space_after)
        style.paragraph_format.line_spacing = 1
