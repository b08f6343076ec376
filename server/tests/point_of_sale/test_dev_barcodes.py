def list_barcodes(client):
    return [item["barcode"] for item in client.get("/dev/barcodes").json["items"]]


def test_stand_in_scanner_lists_the_barcode_on_a_members_screen(barcode, anonymous_client):
    assert list_barcodes(anonymous_client) == [barcode]


def test_stand_in_scanner_omits_a_barcode_that_has_paid(take_payment, barcode, anonymous_client):
    take_payment(barcode=barcode, amount=1_000)

    assert list_barcodes(anonymous_client) == []
