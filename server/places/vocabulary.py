"""Words that people add to a place's name or leave out of it, in normalized form."""

from collections.abc import Sequence

from places.normalization import split_words

ARABIC_ARTICLE = "ال"
LATIN_ARTICLES = {"the", "al", "el", "ad", "an", "ar", "as", "ash", "at", "az"}
AIRPORT_WORDS = {*split_words("airport intl terminal مطار aéroport bandara flughafen havalimanı")}
OPTIONAL_WORDS = AIRPORT_WORDS | {
    *split_words("city district emirate governorate international of province region state"),
    *split_words("kab kabupaten kota"),
    *split_words("مدينة منطقة محافظة ولاية إمارة سلطنة دولة العاصمة الدولي"),
}


def remove_optional_words(words: Sequence[str]) -> list[str]:
    """Return `words` without titles, such as "city" or "airport", and numeric postal codes."""
    return [word for word in words if word not in OPTIONAL_WORDS and not word.isdigit()]


def remove_articles(words: Sequence[str]) -> list[str]:
    # A last word is never an article: "AL", "AR" and "AZ" are states.
    names = [*(word for word in words[:-1] if word not in LATIN_ARTICLES), *words[-1:]]
    return [stem for word in names if (stem := word.removeprefix(ARABIC_ARTICLE))]
