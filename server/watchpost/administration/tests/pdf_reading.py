import pypdfium2
import zxingcpp

# 144 dots per inch, half the resolution of an office printer.
RENDER_SCALE = 2


def decode_qr_values(pdf: bytes) -> list[str]:
    """Return the values of the QR codes on the rendered pages."""
    return [
        barcode.text
        for page in pypdfium2.PdfDocument(pdf)
        for barcode in zxingcpp.read_barcodes(page.render(scale=RENDER_SCALE).to_pil())
    ]


def extract_text(pdf: bytes) -> str:
    return " ".join(page.get_textpage().get_text_bounded() for page in pypdfium2.PdfDocument(pdf))
