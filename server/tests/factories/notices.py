import factory

from hanjan.models.notices import Notice
from tests.factories.core import ModelFactory


class NoticeFactory(ModelFactory):
    class Meta:
        model = Notice

    title = factory.Sequence(lambda index: f"공지 {index}")
    title_en = factory.Sequence(lambda index: f"Notice {index}")
    body = "내용"
    body_en = "Body"
