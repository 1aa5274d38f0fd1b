## Cover

client = Cliente
site = Lugar
visit = Visita
prepared-by = Elaborado por
issued = Emisión
contents = Contenido
selection = Limitado a
contents-counts =
    { $records ->
        [one] { $records } registro
       *[other] { $records } registros
    }{ $photos ->
        [0] {""}
        [one] , { $photos } foto
       *[other] , { $photos } fotos
    }

## Sections

summary = Resumen
locations = Ubicaciones
register = Lista de registros
records = Registros
page = Página
page-number = Página { $page } de { $count }
continued = { $heading } (continuación)
north = N
unlocated-records =
    { $count ->
        [one] { $count } registro no tiene ubicación y no se muestra.
       *[other] { $count } registros no tienen ubicación y no se muestran.
    }
logo = Logotipo

## Fields

field-record-number = N.º
field-title = Título
field-category = Categoría
field-severity = Gravedad
field-description = Descripción
field-photos = Fotos
field-coordinates = Coordenadas
field-author = Autor
field-captured-at = Fecha y hora
severity-low = Baja
severity-medium = Media
severity-high = Alta
no-location = Sin ubicación
mocked-location = Ubicación simulada

## Follow-up

follow-up = Seguimiento
follow-up-counts =
    { $reinspected ->
        [one] { $reinspected } hallazgo reinspeccionado
       *[other] { $reinspected } hallazgos reinspeccionados
    }, { $remaining ->
        [0] ninguno pendiente
       *[other] { $remaining } aún sin reinspeccionar
    }
finding = Hallazgo
status = Estado
status-open = Pendiente
status-fixed = Corregido
status-verified = Verificado
status-no-action = Sin acción
owner = Responsable
due = Fecha límite
before = Antes
after = Después

## Verification appendix

verification = Verificación
verification-note = Para comprobar que este archivo no ha cambiado desde su emisión, escanee el código o abra el enlace y elija el archivo. La comprobación no acredita la exactitud del reloj ni de la posición de un teléfono.
qr-code = Código QR del enlace de verificación
photo-hashes = Huellas digitales de las fotos (SHA-256)
photo-hashes-note = Cada una identifica la foto original tal como se capturó. Este informe muestra copias más pequeñas, con sus marcas.

## Verification page

check-title = Verificar un informe
check-introduction = Compruebe que su copia es exactamente el archivo emitido.
check-issuer = Emitido por
check-hash = Huella digital del archivo (SHA-256)
check-choose = Elegir el informe
check-privacy = O suelte el archivo aquí. Se comprueba en este navegador y no se envía.
check-running = Comprobando…
check-match = Este es el archivo emitido
    .detail = No ha cambiado desde su emisión.
check-mismatch = Este no es el archivo emitido
    .detail = Es otro archivo, o se ha editado, firmado o vuelto a guardar. Pida el original al emisor.
check-failed = Este navegador no pudo comprobar el archivo
    .detail = Pruebe con otro navegador o compare la huella de arriba con el resultado de una herramienta de SHA-256.
check-limits = Una coincidencia demuestra que el archivo no ha cambiado. No demuestra que sus horas y posiciones sean ciertas, y Pinproof no comprueba la identidad del emisor.
check-unknown = Ningún informe tiene este enlace
    .detail = Compruebe que el enlace esté completo o escanee el código QR al final del informe.

## Archive

archive-readme =
    photos/: las fotos originales, sin marcas, con el número y el título del registro como nombre.
    records.geojson: los registros y sus posiciones. Se abre en QGIS.
    history.json: quién creó, cambió o eliminó qué, y cuándo.
    SHA256SUMS: la huella digital de cada archivo. Las de las fotos datan de su captura.

    Para comprobar que ningún archivo falta ni ha cambiado, ejecute en esta carpeta: sha256sum -c SHA256SUMS

## Dates

long-date = { $day } de { $month } de { $year }
from-date = Desde el { $date }
until-date = Hasta el { $date }
month-1 = enero
    .short = ene
month-2 = febrero
    .short = feb
month-3 = marzo
    .short = mar
month-4 = abril
    .short = abr
month-5 = mayo
    .short = may
month-6 = junio
    .short = jun
month-7 = julio
    .short = jul
month-8 = agosto
    .short = ago
month-9 = septiembre
    .short = sep
month-10 = octubre
    .short = oct
month-11 = noviembre
    .short = nov
month-12 = diciembre
    .short = dic

## Terms

terms-title = Términos de uso
terms-edition = Versión { $version }, publicada el { $date }
