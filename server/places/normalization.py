"""Reduction of names and queries to keys that ignore case, accents, spacing and punctuation."""

import re
import unicodedata

# Letters that Unicode decomposition leaves unchanged, and spellings that writers interchange.
LETTER_REPLACEMENTS = str.maketrans(
    {
        **{"ı": "i", "ł": "l", "ø": "o", "đ": "d", "ð": "d", "ħ": "h", "ə": "a"},
        **{"æ": "ae", "œ": "oe", "þ": "th"},
        **{"ٱ": "ا", "ة": "ه", "ہ": "ه", "ى": "ي", "ی": "ي", "ک": "ك"},
        **dict(zip("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "0123456789" * 2, strict=True)),
        **dict.fromkeys("ـ'`‘’ʻʼʽʾʿ", ""),
    }
)
# Combining marks, and format characters such as bidirectional controls.
IGNORED_CATEGORIES = {"Mn", "Mc", "Cf"}
WORD_PATTERN = re.compile(r"[^\W_]+")
ARABIC_SCRIPT_PATTERN = re.compile("[\u0621-\u064a\u0671-\u06d3]")
ARABIC_ALPHABET_PATTERN = re.compile("[\u0621-\u063a\u0641-\u064a][\u0621-\u063a\u0641-\u064a -]*")
ARABIC_DECORATION_PATTERN = re.compile("[\u0640\u064b-\u0652\u0670\u200e\u200f]|[،,(].*")
# Outside the suffix آباد, a madda mostly marks a Persian or machine transliteration.
STANDARD_SPELLING_PATTERN = re.compile("[أإة]|آباد")


def split_words(text: str) -> list[str]:
    """Return the normalized words of `text`."""
    if not text.isascii():
        text = "".join(
            character
            for character in unicodedata.normalize("NFKD", text)
            if unicodedata.category(character) not in IGNORED_CATEGORIES
        )
    return WORD_PATTERN.findall(text.casefold().translate(LETTER_REPLACEMENTS))


def build_search_key(text: str) -> str:
    return "".join(split_words(text))


def has_arabic_script(text: str) -> bool:
    return ARABIC_SCRIPT_PATTERN.search(text) is not None


def is_arabic_alphabet(text: str) -> bool:
    """Return whether `text` has only Arabic letters, and none specific to Persian or Urdu."""
    return ARABIC_ALPHABET_PATTERN.fullmatch(text) is not None


def strip_arabic_decoration(text: str) -> str:
    """Remove vowel marks, tatweel, direction marks and a trailing region in "city، region"."""
    return ARABIC_DECORATION_PATTERN.sub("", text).strip()


def rate_arabic_spelling(text: str) -> tuple[bool, int]:
    """Return a sort key that is highest for standard orthography: القاهرة over القاهره."""
    return is_arabic_alphabet(text), len(STANDARD_SPELLING_PATTERN.findall(text))
