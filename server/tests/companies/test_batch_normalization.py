import pytest

from diligo.companies.normalization import normalize_text, normalize_texts


@pytest.mark.parametrize(
    "texts",
    [[], [""], ["", "萬科\n企業", "ＡＢ－１", "（）"], ["乾", "隆", "乾隆"]],
)
def test_batch_normalization_equals_normalizing_each_text(texts):
    assert normalize_texts(texts) == [normalize_text(text) for text in texts]
