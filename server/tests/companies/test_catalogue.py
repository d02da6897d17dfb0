import re

import pytest

from diligo.companies.catalogue import Tab, get_catalogue, get_score_rules
from diligo.companies.normalization import normalize_text

CATALOGUE = get_catalogue()


def get_field_types(dimension, keys):
    return {dimension.fields[key].type for key in keys if key is not None}


def test_catalogue_has_80_imported_and_20_derived_dimensions():
    origins = [dimension.origin for dimension in CATALOGUE.values()]
    assert (origins.count("imported"), origins.count("derived")) == (80, 20)


def test_keys_are_safe_to_interpolate_into_sql():
    keys = [key for item in CATALOGUE.values() for key in (item.key, *item.fields)]
    assert [key for key in keys if not re.fullmatch("[a-z_]{1,48}", key)] == []


def test_declarations_name_existing_fields():
    for item in CATALOGUE.values():
        role_fields = item.role.model_dump().values() if item.role else []
        keys = {item.title_field, item.status_field, *item.identity_fields, *item.preview_fields}
        assert {*keys, *role_fields} - {None} <= set(item.fields), item.key


def test_date_and_sort_fields_have_the_right_types():
    for item in CATALOGUE.values():
        date_fields = [item.date_field, item.resolution and item.resolution.date_field]
        assert get_field_types(item, date_fields) <= {"date"}, item.key
        assert get_field_types(item, [item.sort_field]) <= {"percent"}, item.key


def test_preview_repeats_neither_title_nor_status():
    for item in CATALOGUE.values():
        assert not {item.title_field, item.status_field} & set(item.preview_fields), item.key


@pytest.mark.parametrize("language", ["en", "zh"])
def test_field_labels_are_unique_within_a_dimension(language):
    for item in CATALOGUE.values():
        labels = {field.get_text(language) for field in item.fields.values()}
        assert len(labels) == len(item.fields), item.key


def test_resolution_wordings_are_normalized_values_of_a_status_field():
    for item in CATALOGUE.values():
        for wording in item.resolution.wordings if item.resolution else []:
            assert item.status_field, item.key
            assert normalize_text(wording) == wording


def test_history_dimension_can_show_its_origins_records():
    for item in CATALOGUE.values():
        if item.history_dimension:
            history = CATALOGUE[item.history_dimension]
            assert (history.tab, history.title_field) == (Tab.HISTORY, item.title_field)


def test_red_flags_are_the_risk_dimensions_of_high_severity():
    for item in CATALOGUE.values():
        is_severe = item.tab == Tab.RISK and item.severity == "high"
        assert (item.red_flag_level is not None) == is_severe, item.key


def test_merged_score_dimension_has_the_merge_field():
    for key, rule in get_score_rules().items():
        if rule.merged_dimension:
            assert rule.merge_field in CATALOGUE[key].fields
            assert rule.merge_field in CATALOGUE[rule.merged_dimension].fields


def test_api_lists_all_100_dimensions(client):
    keys = {item["key"] for item in client.get("/dimensions").json()["items"]}
    assert len(keys) == 100
