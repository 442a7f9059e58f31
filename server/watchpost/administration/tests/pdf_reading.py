import pypdfium2
import zxingcpp

# 144 dots per inch, half the resolution of an office printer.
RENDER_SCALE = 2
ROW_TOLERANCE_PX = 100


def decode_qr_values(pdf: bytes) -> list[str]:
    """Return the values of the QR codes on the rendered pages, in reading order."""
    return [
        barcode.text
        for page in pypdfium2.PdfDocument(pdf)
        for barcode in sorted(
            zxingcpp.read_barcodes(page.render(scale=RENDER_SCALE).to_pil()),
            key=lambda code: (
                code.position.top_left.y // ROW_TOLERANCE_PX,
                code.position.top_left.x,
            ),
        )
    ]


def extract_text(pdf: bytes) -> str:
    return " ".join(page.get_textpage().get_text_bounded() for page in pypdfium2.PdfDocument(pdf))
