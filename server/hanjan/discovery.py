import importlib
import pkgutil
from types import ModuleType


def import_submodules(package_name: str, *, name_suffix: str = "") -> list[ModuleType]:
    """Import the modules below a package whose names end with `name_suffix`, in name order."""
    package = importlib.import_module(package_name)
    module_names = (module.name for module in pkgutil.walk_packages(package.__path__, f"{package_name}."))
    return [importlib.import_module(name) for name in module_names if name.endswith(name_suffix)]
