"""The option groups of the sample menu."""

from hanjan.models.menu import OptionChoice, OptionCondition, OptionControl, OptionGroup

SHOT_PRICE = 500


def create_choice(
    choice_id: str, name: str, name_en: str, price: int = 0, image_name: str | None = None
) -> OptionChoice:
    return OptionChoice(id=choice_id, name=name, name_en=name_en, price=price, image_name=image_name)


def create_group(
    group_id: str,
    name: str,
    name_en: str,
    choices: list[OptionChoice],
    *,
    control: OptionControl = OptionControl.CHIPS,
    default_index: int = 0,
) -> OptionGroup:
    return OptionGroup(
        id=group_id,
        name=name,
        name_en=name_en,
        control=control.value,
        default_choice_id=choices[default_index]["id"],
        choices=choices,
        condition=None,
    )


SIZE = create_group(
    "size",
    "사이즈",
    "Size",
    [
        create_choice("regular", "레귤러", "Regular"),
        create_choice("large", "라지", "Large", 500),
        create_choice("max", "맥스", "Max", 1_000),
    ],
)
ICE = create_group(
    "ice",
    "얼음",
    "Ice",
    [
        create_choice("less", "얼음 적게", "Less ice"),
        create_choice("regular", "얼음 보통", "Regular ice"),
        create_choice("extra", "얼음 많이", "Extra ice"),
    ],
    default_index=1,
)
SHOT = create_group(
    "shot",
    "샷 추가",
    "Extra shots",
    [
        create_choice("0", "샷 추가 없음", "No extra shot"),
        create_choice("1", "샷 1개 추가", "1 extra shot", SHOT_PRICE),
        create_choice("2", "샷 2개 추가", "2 extra shots", 2 * SHOT_PRICE),
        create_choice("3", "샷 3개 추가", "3 extra shots", 3 * SHOT_PRICE),
    ],
    control=OptionControl.STEPPER,
)
WARMING = create_group(
    "warming",
    "데우기",
    "Warming",
    [create_choice("unheated", "그대로", "Not warmed"), create_choice("warmed", "데워서", "Warmed")],
)
GRIND = create_group(
    "grind",
    "분쇄",
    "Grind",
    [
        create_choice("whole", "홀빈", "Whole bean"),
        create_choice("filter", "드립용", "Filter"),
        create_choice("fine", "모카포트용", "Moka pot"),
    ],
)


def create_hot_or_iced_options(
    hot_image_name: str | None = None, iced_image_name: str | None = None, *, is_iced_default: bool = False
) -> list[OptionGroup]:
    temperature = create_group(
        "temperature",
        "온도",
        "Temperature",
        [
            create_choice("hot", "HOT", "Hot", image_name=hot_image_name),
            create_choice("iced", "ICE", "Iced", image_name=iced_image_name),
        ],
        control=OptionControl.SEGMENTS,
        default_index=1 if is_iced_default else 0,
    )
    ice_when_iced = ICE.copy()
    ice_when_iced["condition"] = OptionCondition(group_id="temperature", choice_id="iced")
    return [temperature, SIZE, ice_when_iced]
