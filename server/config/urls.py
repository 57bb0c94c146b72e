from django.urls import path

from core.views import HealthView
from entitlements.views import EntitlementCheckView
from mosques.views import MosqueListView
from places.views import GeocodeView

urlpatterns = [
    path("geocode", GeocodeView.as_view()),
    path("mosques", MosqueListView.as_view()),
    path("entitlement/check", EntitlementCheckView.as_view()),
    path("health", HealthView.as_view()),
]

handler400 = "core.errors.handle_bad_request"
handler404 = "core.errors.handle_unknown_path"
handler500 = "core.errors.handle_server_error"
