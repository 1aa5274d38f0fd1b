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
