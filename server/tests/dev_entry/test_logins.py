def test_dev_login_needs_no_code(anonymous_client, member):
    response = anonymous_client.post("/dev/sessions", {"identifier": member.phone})

    assert response.json["user"]["id"] == str(member.id)


def test_dev_login_with_a_nickname_creates_a_member(anonymous_client):
    assert anonymous_client.post("/dev/sessions", {"nickname": "새회원"}).json["user"]["nickname"] == "새회원"
