import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from places.normalization import build_search_key

names = st.text("abcçdeéğıiİoöøłßşuüSTZ أإآاةهيىكلم-'")


@pytest.mark.parametrize(
    ("text", "expected_key"),
    [
        ("Łódź", "lodz"),
        ("Diyarbakır", "diyarbakir"),
        ("Xi’an", "xian"),
        ("Stoke-on-Trent\u00a0", "stokeontrent"),
        ("أبـو ظَبي", "ابوظبي"),
        ("کراچی", "كراچي"),
        ("٦ أكتوبر", "6اكتوبر"),
    ],
)
def test_builds_the_search_key(text, expected_key):
    assert build_search_key(text) == expected_key


@given(names)
def test_ignores_case(name):
    assert build_search_key(name.upper()) == build_search_key(name)


@given(names)
def test_ignores_the_unicode_normalization_form(name):
    assert build_search_key(unicodedata.normalize("NFD", name)) == build_search_key(name)
